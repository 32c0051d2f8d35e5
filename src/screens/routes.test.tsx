/** @jest-environment ./src/testing/serverEnvironment.ts */
import { screen, waitFor } from '@testing-library/react-native';
import { t } from '@/i18n';
import { openApp, signIn, webOnlyParts } from '@/testing/app';
import { createMember, STAFF_EMAIL } from '../../tools/testing/apiMember';
import { fillRoutes, routesIn, WORKOUT_ROUTES } from '../../tools/testing/routes';

// The main path's test draws the routes of a workout.
const ROUTES = routesIn('app/(member)').filter((route) => !WORKOUT_ROUTES.includes(route));

let addressOf: (route: string) => string;

beforeAll(async () => {
  const coach = await createMember(server, { email: STAFF_EMAIL });
  addressOf = await fillRoutes(coach);
  await signIn(coach);
});

test.each(ROUTES)('%s draws on a phone', async (route) => {
  openApp(addressOf(route));
  await screen.findAllByRole('heading');
  await waitFor(() => expect(screen.queryAllByLabelText(t('common.loading')).length).toBe(0));
  const deadEnds = [t('crash.message'), t('common.notFoundTitle')];
  expect(deadEnds.filter((words) => screen.queryByText(words))).toEqual([]);
  expect(webOnlyParts()).toEqual([]);
});
