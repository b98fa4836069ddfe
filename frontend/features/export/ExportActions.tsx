import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import Notice from '@/components/Notice';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { Course } from '@/domain/course/types';
import { listSetNumbers } from '@/domain/numbering/numberSets';
import { createSafeFileName } from '@/domain/text/createSafeFileName';

import type { ExportOptions } from './exportOptions';
import { getPngOrientation } from './getPngOrientation';
import CoursePrintout from './printout/CoursePrintout';
import { useOffscreenCapture } from './useOffscreenCapture';

const EXPORT_PIXEL_WIDTH = 2400;

type Props = { course: Course; options: ExportOptions };

export default function ExportActions({ course, options }: Props): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { capturePng, captureView } = useOffscreenCapture(EXPORT_PIXEL_WIDTH);

  /** Printouts of one course get different names, so that the wrong one is not sent by mistake. */
  function getFileNameSuffix(): string {
    if (options.printoutType === 'crew') return ` - ${t('export.options.printoutTypes.crew')}`;
    if (listSetNumbers(course).length === 1) return '';
    return ` - ${t('common.setName', { setNo: options.setNo })}`;
  }

  async function exportPrintout(destination: 'file' | 'printer'): Promise<void> {
    const png = await capturePng((width) => (
      <CoursePrintout course={course} options={options} width={width} />
    ));
    if (destination === 'printer') return files.printPng(png, getPngOrientation(png));
    const name = createSafeFileName(course.title, 'png', getFileNameSuffix());
    return files.shareFile({ name, mimeType: 'image/png', content: png });
  }

  const {
    mutate,
    isPending,
    isError,
    variables: destination,
  } = useMutation({ mutationFn: exportPrintout });
  const isDownload = files.delivery === 'download';

  return (
    <View style={styles.container}>
      {isError && <Notice tone="danger" message={t('export.failed')} />}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="print-outline"
          label={t('export.print')}
          isDisabled={isPending}
          isLoading={isPending && destination === 'printer'}
          onPress={() => mutate('printer')}
          style={styles.button}
        />
        <Button
          icon={isDownload ? 'download-outline' : 'share-outline'}
          label={isDownload ? t('export.download') : t('export.share')}
          isDisabled={isPending}
          isLoading={isPending && destination === 'file'}
          onPress={() => mutate('file')}
          style={styles.button}
        />
      </View>
      {captureView}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
