import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { hasChanges } from '@/lib/import/createImportPreview';

import { ImportInstructions } from './ImportInstructions';
import { ImportPreviewSections } from './ImportPreviewSections';
import { ImportResult } from './ImportResult';
import { ERROR_TITLES } from './importText';
import { useImportFlow } from './useImportFlow';

const TITLE = 'Import data';

export function ImportDataScreen(): ReactElement {
  const navigation = useNavigation();
  const { step, chooseFile, confirmImport, showInstructions } = useImportFlow();
  const chooseAgainButton = (
    <Button label="Choose another file" icon="file-search-outline" onPress={chooseFile} />
  );

  // Each step has its own key, so that it starts scrolled to the top.
  switch (step.name) {
    case 'instructions':
      return (
        <Screen
          key={step.name}
          title={TITLE}
          footer={<Button label="Choose a file" icon="file-search-outline" onPress={chooseFile} />}
        >
          <ImportInstructions />
        </Screen>
      );

    case 'reading':
      return (
        <Screen key={step.name} title={TITLE}>
          <SectionCard color={tabColors.journal}>
            <EmptyState
              icon="file-search-outline"
              color={tabColors.journal}
              title="Reading your file"
              message={step.fileName}
            >
              <ActivityIndicator
                accessible
                accessibilityLabel="Reading"
                color={tabColors.journal}
              />
            </EmptyState>
          </SectionCard>
        </Screen>
      );

    case 'rejected':
      return (
        <Screen
          key={step.name}
          title={TITLE}
          subtitle={step.fileName}
          onBack={showInstructions}
          footer={chooseAgainButton}
        >
          <SectionCard color={colors.warning}>
            <EmptyState
              icon="file-alert-outline"
              color={colors.warning}
              title={ERROR_TITLES[step.error.code]}
              message={step.error.message}
            >
              <Button label="How to get your file" variant="text" onPress={showInstructions} />
            </EmptyState>
          </SectionCard>
          <Footnote>Nothing in your journal has changed.</Footnote>
        </Screen>
      );

    case 'preview': {
      const { prepared, fileName } = step;
      const importButton = (
        <Button label="Import" icon="tray-arrow-down" onPress={() => confirmImport(prepared)} />
      );
      return (
        <Screen
          key={step.name}
          title={TITLE}
          subtitle={fileName}
          onBack={showInstructions}
          footer={hasChanges(prepared.preview) ? importButton : chooseAgainButton}
        >
          <ImportPreviewSections preview={prepared.preview} />
        </Screen>
      );
    }

    case 'importing':
      return (
        <Screen key={step.name} title={TITLE}>
          <SectionCard color={tabColors.journal}>
            <EmptyState
              icon="tray-arrow-down"
              color={tabColors.journal}
              title="Adding your history"
              message="This takes a moment. Keep Daypearl open."
            >
              <ProgressBar
                label="Import progress"
                fraction={step.fraction}
                color={tabColors.journal}
              />
            </EmptyState>
          </SectionCard>
        </Screen>
      );

    case 'done': {
      const openToday = (): void => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      return (
        <Screen
          key={step.name}
          title={TITLE}
          footer={<Button label="Go to Today" onPress={openToday} />}
        >
          <ImportResult preview={step.preview} isStored={step.isStored} />
        </Screen>
      );
    }
  }
}
