import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONT_FAMILY, SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';

/** Renders the Markdown subset that the plate build accepts. The closing section is a card. */
export function PlateBody({ markdown }: { markdown: string }): ReactElement {
    const blocks = Lexer.lex(markdown) as MarkedToken[];
    const headingIndex = blocks.findIndex(({ type }) => type === 'heading');
    return (
        <>
            {blocks.slice(0, headingIndex).map(renderBlock)}
            <Card>{blocks.slice(headingIndex).map(renderBlock)}</Card>
        </>
    );
}

function renderBlock(token: MarkedToken, index: number): ReactNode {
    switch (token.type) {
        case 'space':
            return null;
        case 'heading':
            return (
                <AppText key={index} role="heading" variant="overline" color="accentText">
                    {token.text}
                </AppText>
            );
        case 'paragraph':
            return <AppText key={index}>{renderInline(token.tokens)}</AppText>;
        case 'list':
            return <MarkdownList key={index} list={token} />;
        default:
            throw new Error(`Unsupported Markdown block: type=${token.type}`);
    }
}

function renderInline(tokens: Token[]): ReactNode[] {
    return (tokens as MarkedToken[]).map((token, index) => {
        switch (token.type) {
            case 'strong':
            case 'em':
                return (
                    <Text key={index} style={styles[token.type]}>
                        {renderInline(token.tokens)}
                    </Text>
                );
            case 'text':
                return token.tokens ? renderInline(token.tokens) : token.text.replaceAll('\n', ' ');
            default:
                throw new Error(`Unsupported inline Markdown: type=${token.type}`);
        }
    });
}

function MarkdownList({ list }: { list: Tokens.List }): ReactElement {
    return (
        <View style={styles.list}>
            {list.items.map((item, index) => (
                <View key={index} style={styles.listItem}>
                    <AppText color="accentText" isNumeric style={styles.strong}>
                        {list.ordered ? `${index + 1}.` : '•'}
                    </AppText>
                    <AppText style={layoutStyles.fill}>{renderInline(item.tokens)}</AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strong: { fontFamily: FONT_FAMILY.bold },
    em: { fontFamily: FONT_FAMILY.italic },
    list: { gap: SPACE.sm },
    listItem: { flexDirection: 'row', gap: SPACE.md, paddingLeft: SPACE.xs },
});
