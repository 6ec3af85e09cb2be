export const fonts = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' } as const;
