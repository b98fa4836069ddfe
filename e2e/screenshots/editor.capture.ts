import { COURSE, EXTREME_COURSES, NESTED_COURSE, SAMPLE_COURSES } from './support/courses';
import { test } from './support/fixtures';

test('modes', async ({ app, page, openLibrary }) => {
  await openLibrary([COURSE]);
  await page.getByText(COURSE.title).click();
  for (const mode of ['place', 'number', 'paths', 'select'] as const) {
    await app.pressControl(`editor.modes.${mode}`);
    await app.captureState(`editor-mode-${mode}`);
  }
  await app.pressControl('editor.header.menu');
  await app.pressControl('editor.obstacleList.title');
  await app.captureState('editor-obstacle-list');
  await page.getByRole('button', { name: /· 3\b/ }).click();
  await app.captureState('editor-inspector');
  await page.keyboard.press('Escape');
  await app.captureState('editor-selection');
  await page.keyboard.press('ControlOrMeta+a');
  await app.captureState('editor-selection-group');
});

test('shape inspectors and tool strips', async ({ app, page, openLibrary }) => {
  await openLibrary([COURSE]);
  await page.getByText(COURSE.title).click();
  for (const kind of ['tunnel', 'weaves'] as const) {
    await app.captureModal(
      `editor-inspector-${kind}`,
      'editor.header.menu',
      'editor.obstacleList.title',
      `common.obstacles.${kind}`,
    );
  }
  for (const toolGroup of ['move', 'rotate', 'flip'] as const) {
    await app.captureViewports(`editor-tools-${toolGroup}`, async (viewportName) => {
      // A change of orientation closes the strip, and larger viewports have none.
      if (viewportName === 'small' || viewportName === 'landscape') {
        await app.pressControl(`editor.tools.${toolGroup}`);
      }
    });
  }
});

test('numbers and checks', async ({ app, page, openLibrary }) => {
  await openLibrary([COURSE]);
  await page.getByText(COURSE.title).click();
  await app.captureModal('editor-set-options', 'common.setName');
  await app.captureModal('editor-course-time', 'editor.header.pathLengthAndTime');
  await app.captureModal('editor-checks-passed', 'checks.chip.passedLabel');
  await app.captureModal('editor-checks-rules', 'checks.chip.passedLabel', 'checks.tabs.rules');
  await app.pressControl('editor.modes.number');
  await app.captureModal('editor-running-order', 'editor.numbers.title');
});

test('menu and nesting', async ({ app, page, openLibrary }) => {
  await openLibrary(SAMPLE_COURSES);
  await page.getByText(NESTED_COURSE.title).click();
  await app.captureState('editor-nested', 'editor.nesting.cost');
  await app.captureModal('editor-menu', 'editor.header.menu');
  await app.captureModal('editor-mirror', 'editor.header.menu', 'editor.menu.mirror');
  await app.captureModal('editor-shortcuts', 'editor.header.menu', 'editor.shortcuts.title');
  await app.pressControl('editor.header.menu');
  await app.pressControl('editor.menu.underlay');
  await app.captureState('editor-nesting');
  await app.captureModal('editor-nesting-picker', 'editor.nesting.change');
});

test('extreme courses', async ({ app, page, openLibrary }) => {
  await openLibrary(Object.values(EXTREME_COURSES));
  for (const [stateName, course] of Object.entries(EXTREME_COURSES)) {
    await page.goto(`/course/${course.id}`);
    await app.captureState(`editor-${stateName}`, 'editor.modes.select');
  }
  await app.captureModal('editor-checks-findings', 'checks.chip.findingsLabel_other');
});
