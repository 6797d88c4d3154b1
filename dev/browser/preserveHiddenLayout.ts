/**
 * A phone keeps the layout of a covered screen, but in a browser React Navigation hides it with
 * `display: none`. FlashList would then measure each row as 0 px high and mount all of them.
 */
export function preserveHiddenLayout(): void {
    const style = document.createElement('style');
    style.textContent = `[aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
    }`;
    document.head.append(style);
}
