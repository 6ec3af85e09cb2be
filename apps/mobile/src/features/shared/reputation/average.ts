const oneDecimal = new Intl.NumberFormat(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

export const formatAverage = (stars: number): string => oneDecimal.format(stars);
