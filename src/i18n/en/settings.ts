export const settings = {
  sections: { you: 'You', workouts: 'Workouts', membership: 'Membership', account: 'Account' },
  staff: { title: 'Staff console', detail: 'Content, reported posts and support' },
  profile: {
    title: 'Profile and units',
    name: 'Display name',
    nameHint: 'Other members see this name. Changing it needs a connection.',
    timeZone: 'Time zone',
    timeZoneHint: 'Your days and your streak turn over at midnight here.',
    useDeviceZone: 'Use {{zone}}',
  },
  training: 'Goal and training',
  food: 'Diet and household',
  householdSaved: 'Saved. The coach’s weeks follow, and your own plans keep their servings.',
  foodSaved: 'Saved. Check your meals, your shopping list and any leftovers.',
  avoids: 'Avoiding: {{avoided}}',
  body: {
    title: 'Body and target weight',
    intro: 'Optional. With these we work out your calories. A new weight is added to Progress.',
  },
  nutrition: 'Nutrition targets',
  reminder: {
    title: 'Daily reminder',
    off: 'Off',
    at: 'Every day at {{time}}',
    time: 'Reminder time',
    timeHint: 'Such as 7:30, 0730 or 7 pm',
    turnOff: 'Turn off',
    phonesOnly: 'Reminders ring in the phone app, not in a browser.',
    blocked: 'Notifications are off for this app, so nothing will ring on this phone.',
    ringTitle: 'Time for today’s plan',
    ringBody: 'See today’s training and meals.',
  },
  export: {
    title: 'Export my data',
    detail: 'A zip file of your records and photos',
    busy: 'Preparing your file…',
    tooOften: 'You have exported many times. Try again in an hour.',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out and lose unsent work?',
    unsent_one: '1 change is only on this device. Go online first to keep it.',
    unsent_other: '{{count}} changes are only on this device. Go online first to keep them.',
    workout: 'Your workout in progress has not been logged.',
    confirm: 'Sign out anyway',
  },
  delete: {
    title: 'Delete account',
    question: 'Delete your account?',
    message:
      'Your profile, logs, photos, posts and messages are removed for good, and every device is signed out. A subscription bought in an app store must be cancelled there.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
};

export const crash = {
  message: 'The app hit a problem. Everything that you saved is safe.',
};
