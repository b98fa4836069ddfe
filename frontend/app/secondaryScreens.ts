import BuildScreen from '@/features/build/BuildScreen';
import CompareScreen from '@/features/compare/CompareScreen';
import RecentlyDeletedScreen from '@/features/courses/deleted/RecentlyDeletedScreen';
import NewCourseScreen from '@/features/courses/forms/NewCourseScreen';
import PropertiesScreen from '@/features/courses/forms/PropertiesScreen';
import EditorScreen from '@/features/editor/EditorScreen';
import ExportScreen from '@/features/export/ExportScreen';
import ImportScreen from '@/features/import/ImportScreen';
import SettingsScreen from '@/features/settings/SettingsScreen';
import ConflictScreen from '@/features/sync/ConflictScreen';

/**
 * The screens that open from the course list. The site loads them after its first screen, as one
 * chunk, because Expo adds every module that two chunks share to the first load.
 */
export const SECONDARY_SCREENS = {
  RecentlyDeleted: RecentlyDeletedScreen,
  NewCourse: NewCourseScreen,
  Editor: EditorScreen,
  Properties: PropertiesScreen,
  Export: ExportScreen,
  Build: BuildScreen,
  Compare: CompareScreen,
  Conflict: ConflictScreen,
  Import: ImportScreen,
  Settings: SettingsScreen,
};

export type SecondaryScreens = typeof SECONDARY_SCREENS;
