export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radius = { field: 14, button: 16, card: 20, header: 28, pill: 999 } as const;

export const size = { icon: 22, touchTarget: 44, button: 52 } as const;
