import type { Course } from '@/domain/course/types';

import { registerAccount, seedCourse } from '../../support/api';
import { test as baseTest } from '../../support/fixtures';
import { signIn } from '../../support/signIn';
import { AppDriver } from './AppDriver';

const LAST_EDIT_TIME = Date.UTC(2026, 0, 1);

type Fixtures = {
  app: AppDriver;
  /** Signs in to an account that holds `courses`. The list shows them in that order. */
  openLibrary: (courses: Course[]) => Promise<void>;
};

export const test = baseTest.extend<Fixtures>({
  async app({ page, locale }, provideFixture) {
    const app = new AppDriver(page, locale === 'de-DE' ? 'de' : 'en');
    await app.resizeViewport('phone');
    await provideFixture(app);
  },

  async account({ app }, provideFixture) {
    await provideFixture(await registerAccount({ language: app.language }));
  },

  async openLibrary({ page, account }, provideFixture) {
    await provideFixture(async (courses) => {
      for (const [index, course] of courses.entries()) {
        const editedAt = new Date(LAST_EDIT_TIME - index * 1000).toISOString();
        await seedCourse(account, { ...course, editedAt });
      }
      await signIn(page, account);
      if (courses.length > 0) await page.getByText(courses[0].title).waitFor();
    });
  },
});
