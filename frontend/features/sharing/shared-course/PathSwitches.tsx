import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Card from '@/components/Card';
import PathSwitchRow from '@/components/course/PathSwitchRow';
import { SPACING } from '@/constants/theme';
import { hasPath, PATH_KINDS, type PathVisibility } from '@/domain/course/pathKinds';
import type { Course } from '@/domain/course/types';

type Props = {
  course: Course;
  setNo: number;
  value: PathVisibility;
  onChange: (value: PathVisibility) => void;
};

/** The map's legend, with a switch for each kind of path that the set has. */
export default function PathSwitches({
  course,
  setNo,
  value,
  onChange,
}: Props): ReactElement | null {
  const pathKinds = PATH_KINDS.filter((kind) => hasPath(course, setNo, kind));
  if (pathKinds.length === 0) return null;

  return (
    <Card style={styles.card}>
      {pathKinds.map((kind) => (
        <PathSwitchRow
          key={kind}
          kind={kind}
          value={value[kind]}
          onChange={(isVisible) => onChange({ ...value, [kind]: isVisible })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
});
