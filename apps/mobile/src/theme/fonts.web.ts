/** The page brings Inter's Latin letters. The system's font has the rest, and stands in until they arrive. */
export const fonts = {
  regular: 'Inter_400Regular, system-ui, sans-serif',
  medium: 'Inter_500Medium, system-ui, sans-serif',
} as const;
