export const spacing = { tiny: 4, small: 8, gap: 12, gutter: 16, large: 24 };

export const radii = { badge: 8, control: 12, card: 14, dialog: 18, header: 24, pill: 999 };

export const sizes = { stripe: 6, icon: 22, touchTarget: 48, control: 52, maxContentWidth: 700 };

export const opacities = { pressed: 0.7, disabled: 0.45 };

/** Centers a block and limits its width on tablets. */
export const columnStyle = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' };

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const contentStyle = {
  ...columnStyle,
  flexGrow: 1,
  padding: spacing.gutter,
  gap: spacing.gap,
};
