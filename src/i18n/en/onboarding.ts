export const onboarding = {
  step: 'Step {{step}} of {{steps}}',
  goal: { title: 'What’s your goal?', intro: 'It sets your plan and how your meals are sized.' },
  level: {
    title: 'How much have you trained?',
    intro: 'Every workout is fitted to this. You can change it any time.',
  },
  place: { title: 'Where will you train?', intro: 'You can switch for a single day later.' },
  food: { title: 'How do you eat?', intro: 'Your meal plans will leave out whatever doesn’t fit.' },
  household: {
    title: 'Who are you cooking for?',
    intro: 'Recipes and shopping lists scale to your household.',
  },
  body: {
    title: 'About you',
    intro: 'Optional. With these we work out your calories and size your portions.',
  },
  plan: {
    title: 'Your plan',
    intro: 'Here’s where we’d start you. You can switch whenever you like.',
  },
  reason: {
    strengthGoal:
      'You want to get stronger, so you’ll repeat the main lifts and add to them each week.',
    fatLossGoal:
      'You want to lose fat, so this pairs lifting, which keeps your muscle, with intervals.',
    fitnessMix: 'You want all-round fitness, so this builds both your strength and your stamina.',
    onlyChoice: 'This is the plan that the coach team is running now.',
  },
  fromWeek: 'From week {{week}}',
  daysAWeek: '{{range}} workouts a week',
  signOut: 'Sign out',
  decideLater: 'Decide later',
  safety:
    'This app gives general guidance, not medical advice. If you have a health condition or are pregnant, talk to your doctor first.',
};

/** The profile's questions, which onboarding and Settings both ask. */
export const profile = {
  goalHint: {
    strength: 'Build muscle and lift more, week by week',
    fatLoss: 'Burn more, keep your muscle, eat to a target',
    generalFitness: 'Feel fitter and move well every day',
  },
  levelHint: {
    beginner: 'New to training, or back after a long break',
    intermediate: 'Training most weeks for six months or more',
    advanced: 'Years of steady training, with solid technique',
  },
  locationHint: { home: 'With a little kit, or none', gym: 'Barbells, cables and machines' },
  unitsHint: { metric: 'Kilograms, centimetres, grams', imperial: 'Pounds, inches, ounces' },
  goal: 'Goal',
  level: 'Level',
  location: 'Where you train',
  equipment: 'What do you have at home?',
  equipmentHint: 'None of these? Every workout can be done with no equipment.',
  diet: 'Diet',
  allergens: 'Allergens in your household',
  allergensHint:
    'Choose any that someone you cook for must avoid. Always check product labels too.',
  household: 'People you cook for',
  householdHint: 'Including you',
  units: 'Units',
  sex: 'Sex',
  birthYear: 'Year of birth',
  height: 'Height',
  heightInches: 'Inches',
  heightRange: 'Enter a height from 3 ft 4 in to 8 ft 2 in.',
  weight: 'Weight',
  targetWeight: 'Target weight',
  activity: 'A usual week, with your workouts',
  pregnant: 'Pregnant or breastfeeding',
  pregnantHint: 'We never set a calorie deficit then.',
};
