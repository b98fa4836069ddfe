import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';

import { seedCourse } from './support/api';
import { locatePoint } from './support/canvas';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const COURSE = createNumberedCourse(
  Array.from({ length: 30 }, (_, index) => ({
    x: 5 + (index % 6) * 6,
    y: 4 + Math.floor(index / 6) * 4,
  })),
);

test('clicking the map in Build mode scrolls to the whole open row', async ({ page, account }) => {
  await seedCourse(account, COURSE);
  await signIn(page, account);
  await page.goto(`/course/${COURSE.id}/build`);

  const { x, y } = await locatePoint(page, { x: 17, y: 20 });
  await page.mouse.click(x, y);

  await expect(page.getByRole('button', { name: /^27 Jump/, expanded: true })).toBeInViewport();
  await expect(page.getByText('Along the dog’s path')).toBeInViewport();
});

test('Tab visits the rows of Build mode in order', async ({ page, account }) => {
  await seedCourse(account, COURSE);
  await signIn(page, account);
  await page.goto(`/course/${COURSE.id}/build`);
  await page.getByRole('button', { name: /^1 Jump/ }).focus();

  for (let number = 2; number <= 30; number++) {
    await page.keyboard.press('Tab');

    await expect(page.getByRole('button', { name: new RegExp(`^${number} Jump`) })).toBeFocused();
  }
});

test('a changeover step ticked offline is still ticked after a reload', async ({
  page,
  context,
  account,
}) => {
  const sourceCourse = createNumberedCourse([{ kind: 'seesaw', x: 10, y: 10 }], {
    id: createFixtureId(101),
  });
  const targetCourse = createNumberedCourse([{ kind: 'seesaw', x: 13, y: 14 }], {
    id: createFixtureId(102),
  });
  await seedCourse(account, sourceCourse);
  await seedCourse(account, targetCourse);
  await signIn(page, account);
  await page.goto(`/compare/${sourceCourse.id}/${targetCourse.id}`);
  const planTab = page.getByRole('tab', { name: 'Changeover plan' });
  const step = page.getByRole('checkbox', { name: 'Seesaw: Move 5.0 m' });
  await planTab.click();

  await context.setOffline(true);
  await step.click();
  await expect(page.getByText('1 of 1 done')).toBeVisible();
  await context.setOffline(false);
  await page.reload();
  await planTab.click();

  await expect(step).toBeChecked();
});
