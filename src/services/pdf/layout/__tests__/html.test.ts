import { renderHtml } from '../html';

describe('renderHtml', () => {
    it('escapes an interpolated string', () => {
        expect(renderHtml`<p>${'<b>R&D</b>'}</p>`.markup).toBe('<p>&lt;b&gt;R&amp;D&lt;/b&gt;</p>');
    });

    it('escapes both kinds of quote in an attribute', () => {
        expect(renderHtml`<p title="${`"'`}">`.markup).toBe('<p title="&quot;&#39;">');
    });

    it('does not escape nested markup again', () => {
        const items = ['&', '<'].map((text) => renderHtml`<li>${text}</li>`);
        expect(renderHtml`<ul>${items}</ul>`.markup).toBe('<ul><li>&amp;</li><li>&lt;</li></ul>');
    });

    it('renders the number zero', () => {
        expect(renderHtml`${0}`.markup).toBe('0');
    });
});
