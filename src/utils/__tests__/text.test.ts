import { preventUnitWrap } from '../text';

describe('preventUnitWrap', () => {
    it('joins each number to its unit with a no-break space', () => {
        expect(preventUnitWrap('87 psi front, 450 lb/in rear')).toBe(
            '87\u00A0psi front, 450\u00A0lb/in rear',
        );
    });

    it('keeps the space before a word that starts like a unit', () => {
        expect(preventUnitWrap('Run 2 barely moved')).toBe('Run 2 barely moved');
    });
});
