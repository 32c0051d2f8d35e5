export const common = {
  appName: 'Home Workout Meal Plan',
  add: 'Add',
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  decrease: 'Decrease {{what}}',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  increase: 'Increase {{what}}',
  keepEditing: 'Keep editing',
  loading: 'Loading',
  locked: 'Locked',
  next: 'Next',
  remove: 'Remove',
  retry: 'Try again',
  save: 'Save',
  saved: 'Saved',
  settings: 'Settings',
  skip: 'Skip',
  today: 'Today',
  undo: 'Undo',
  unread: 'Unread',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'This page may have been moved or removed.',
  goToToday: 'Go to Today',
};

export const photos = {
  add: 'Add a photo',
  remove: 'Remove photo',
  chosen: 'Your photo',
  unreadable: 'That file isn’t a picture this device can open. Choose a JPEG or PNG.',
  notLoaded: 'The photo didn’t load.',
  deniedTitle: 'Photo access is off',
  deniedOnPhone:
    'To add a photo, open Settings, choose Photos and allow access. Everything else works without it.',
  deniedInBrowser:
    'Your browser blocked the photo picker. Allow file access for this site in its settings, then try again. Everything else works without it.',
  openSettings: 'Open Settings',
  notNow: 'Not now',
};

export const tabs = {
  today: 'Today',
  train: 'Train',
  eat: 'Eat',
  progress: 'Progress',
  community: 'Community',
};

export const units = {
  weight: { metric: 'kg', imperial: 'lb' },
  length: { metric: 'cm', imperial: 'in' },
  feet: 'ft',
  amount: '{{value}} {{unit}}',
  minutes: '{{count}} min',
  seconds: '{{count}} s',
  kcal: '{{value}} kcal',
  grams: '{{value}} g',
};

export const errors = {
  title: 'That didn’t load',
  offline: 'No connection. Check your signal and try again.',
  timeout: 'The server took too long to answer. Try again.',
  server: 'The server had a problem. Try again in a moment.',
  storage:
    'Not saved: this device is out of space or blocks storage. Free some space and try again.',
  storageUnreadable: 'The app can’t read its storage on this device. Allow storage and try again.',
  storeUnreachable: 'The store can’t be reached. Nothing was charged; try again later.',
  unexpected: 'Something went wrong. Try again.',
};

export const sync = {
  offline: 'Offline. Changes are saved on this device.',
  offlineWaiting_one: 'Offline. 1 change will sync when you’re back.',
  offlineWaiting_other: 'Offline. {{count}} changes will sync when you’re back.',
  problems_one: '1 change could not be synced.',
  problems_other: '{{count}} changes could not be synced.',
  review: 'Review',
  problemsTitle: 'Changes that did not sync',
  damaged:
    'A change waiting on this device can’t be read. It is damaged, or a newer version of the app saved it.',
  damagedPhoto: 'A progress photo waiting on this device can’t be read. Add it to its entry again.',
  serverWaiting_one: 'The server has a problem. 1 change is on this device and will sync later.',
  serverWaiting_other:
    'The server has a problem. {{count}} changes are on this device and will sync later.',
  noCopy:
    'This device is out of space or blocks storage, so the app needs a connection to open up to date.',
  kinds: {
    profile: 'Profile',
    foodRestrictions: 'Diet and allergens',
    progressEntry: 'Progress entry',
    enrollment: 'Training plan',
    planEvent: 'Plan day',
    sessionLog: 'Workout log',
    exerciseSwap: 'Exercise swap',
    mealPlan: 'Meal plan',
    mealWeekChoice: 'Meal plan choice',
    fittedWeek: 'Fitted meal week',
    nutritionSettings: 'Nutrition settings',
    favouriteRecipe: 'Favourite recipe',
    shoppingList: 'Shopping list',
    manualItem: 'Shopping item',
    shoppingTick: 'Shopping tick',
  },
};

/** One for each message code in the domain's schemas. */
export const validation = {
  invalid: 'Check this value.',
  required: 'Fill this in.',
  number: 'Enter a number, such as 12 or 72.5.',
  wholeNumber: 'Enter a whole number.',
  range: 'Enter a number from {{first}} to {{second}}.',
  rangeWithUnit: 'Enter {{first}} to {{second}} {{unit}}.',
  tooLong: 'Use at most {{first}} characters.',
  tooMany: 'There can be at most {{first}}.',
  tooManyDays: 'Choose at most {{first}} days.',
  invalidId: 'Choose one from the list.',
  invalidDate: 'Enter a date such as 2027-03-28.',
  invalidTime: 'Enter a time such as 07:30.',
  invalidTimeZone: 'Enter a time zone such as Europe/Berlin.',
  invalidText: 'Remove the unusual characters.',
  invalidEmail: 'Enter an email address such as you@example.com.',
  invalidCode: 'Enter the six digits of the code.',
  invalidPortion: 'Choose a portion from ½ to 2, in quarters.',
  nameLooksLikeEmail: 'Other members see this name, so leave out your email address.',
  targetTooLow: 'That is below a healthy weight for your height (BMI 18.5).',
  notMonday: 'Choose a Monday.',
  duplicateSlot: 'That meal is in the plan twice.',
  endsBeforeStart: 'The last day is before the first.',
};
