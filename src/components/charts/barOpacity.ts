/** The lowest opacity at which the accent keeps a contrast of 3 against a card. */
export const UNSELECTED_BAR_OPACITY = 0.65;
