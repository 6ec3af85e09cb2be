// Each takes a slice as one version stored it, and returns it as the next does. A released migration never changes.

export const renameArrivalTimes = ({ announcedAt, ...rest }: { announcedAt: object }): object => ({
  ...rest,
  alertedAt: announcedAt,
});

export const queueAcceptances = ({ acceptances, ...rest }: { acceptances: { pingId: string }[] }): object => ({
  ...rest,
  commands: acceptances.map((input, at) => ({
    id: `acceptance-${at}`,
    kind: 'acceptOffer',
    subject: input.pingId,
    input,
  })),
});
