export const train = {
  swap: {
    title: 'Swap {{name}}',
    scope: 'How long to swap for',
    today: 'Just today',
    always: 'For good',
    todayHint: 'These train the same movement and suit your level and equipment.',
    alwaysHint: 'Your choice takes its place in every workout, until you undo it.',
    none: 'Nothing else of this kind suits your level and equipment. You can skip it during the workout.',
    original: 'Coach’s pick',
  },
};
