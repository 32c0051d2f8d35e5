import { createMember, newEmail } from '../tools/testing/apiMember';
import { button, expect, screenOf, test } from './testing/fixtures';
import { continueTo, signInByCode } from './testing/signIn';

// Playwright can't intercept what a service worker fetches.
test.use({ serviceWorkers: 'block' });

test('a bad address or a wrong code is refused beside its field', async ({ page, server }) => {
  await page.goto('/train');
  await page.getByLabel('Email').fill('not an address');
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expect(page.getByLabel('Email')).toHaveValue('not an address');

  const email = newEmail();
  const printed = server.nextCodeFor(email);
  await page.getByLabel('Email').fill(`  ${email.toUpperCase()} `);
  await button(page, 'Send me a code').click();
  await expect(screenOf(page)).toContainText('in the terminal');
  const code = await printed;
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/code/i);

  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'What’s your goal?' })).toBeVisible();
});

test('onboarding saves every answer, and refuses an impossible weight', async ({ page, join }) => {
  const member = await join({ access: 'none', profile: null });
  await page.getByRole('radio', { name: 'Lose fat' }).click();
  await continueTo(page, 'Where will you train?');
  await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await continueTo(page, 'How do you eat?');
  await page.getByRole('radio', { name: 'Vegan' }).click();
  await page.getByRole('checkbox', { name: 'Peanut' }).click();
  await button(page, 'Next').click();
  await button(page, 'Increase people you cook for').click();
  await button(page, 'Next').click();

  const weight = page.getByLabel('Weight', { exact: true });
  await weight.fill('900');
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 20 to 400 kg.');
  await weight.fill('72,5');
  await button(page, 'Next').click();
  await expect(screenOf(page)).toContainText('You want to lose fat');
  await button(page, 'Start plan').click();
  await expect(button(page, 'Start 7-day free trial')).toBeVisible();

  await expect
    .poll(() => member.records('profile'))
    .toMatchObject([{ goal: 'fatLoss', equipment: ['dumbbells'], householdSize: 2 }]);
  expect(await member.records('foodRestrictions')).toMatchObject([
    { dietPref: 'vegan', allergens: ['peanut'] },
  ]);
  expect(await member.records('progressEntry')).toMatchObject([{ weightKg: 72.5 }]);
});

test('a returning member goes to Today, and stays signed in', async ({ page, server }) => {
  const email = newEmail();
  await createMember(server, { email });
  await page.goto('/');
  await signInByCode(page, server, email);
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('a 401 keeps unsent work for its member alone', async ({ page, server, join }) => {
  const email = newEmail();
  const member = await join({ email, profile: null });
  await continueTo(page, 'Your plan');
  await member.call('POST', '/auth/sign-out');
  await button(page, 'Start plan').click();

  await signInByCode(page, server, newEmail());
  await expect(page.getByRole('heading', { name: 'What’s your goal?' })).toBeVisible();
  await button(page, 'Sign out').click();

  await signInByCode(page, server, email);
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  const again = await createMember(server, { email, access: 'none', profile: null });
  await expect.poll(async () => (await again.records('enrollment')).length).toBe(1);
});

test('a first load shows a skeleton, times out after 15 s and can be retried', async ({
  page,
  join,
}) => {
  await page.route('**/api/recipes', () => undefined);
  await join();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(screenOf(page)).toContainText('took too long', { timeout: 25_000 });
  await page.unroute('**/api/recipes');
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});
