import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { NumberedStep } from '@/components/NumberedStep';
import { SectionCard } from '@/components/SectionCard';
import { SegmentedControl } from '@/components/SegmentedControl';
import { categoryColors, colors, tabColors } from '@/constants/colors';

const STEPS_BY_APP = {
  Clue: [
    'In Clue’s settings, ask for a copy of your data, and note the password it shows.',
    'Download the ZIP file from Clue’s email, and unzip it with that password.',
    'Choose measurements.json below. An older .cluedata backup works too.',
  ],
  Flo: [
    'In Flo, open Help, then Contact us, and ask for your data as JSON.',
    'When Flo’s email arrives, save the file to this phone. Unzip it if it’s a ZIP.',
    'Choose the .json file below, not the .txt one.',
  ],
  drip: [
    'In drip, open Settings, then Data, and tap Export data.',
    'Save the file to this phone.',
    'Choose the .csv file below.',
  ],
  Daypearl: [
    'In the other Daypearl account, open Settings, then Download my data.',
    'Save the complete copy to this phone. The spreadsheet works too, without your pills.',
    'Choose that file below.',
  ],
};

type AppName = keyof typeof STEPS_BY_APP;

const APP_OPTIONS = Object.keys(STEPS_BY_APP).map((name) => ({
  value: name as AppName,
  label: name,
}));

export function ImportInstructions(): ReactElement {
  const [selectedApp, setSelectedApp] = useState<AppName>('Clue');
  return (
    <>
      <SectionCard color={tabColors.journal}>
        <AppText role="heading" variant="headingLarge">
          Bring your history with you
        </AppText>
        <AppText color={colors.secondaryText}>
          Add your past periods, moods and symptoms, and see predictions and patterns right away.
        </AppText>
      </SectionCard>

      <SectionCard color={tabColors.calendar} icon="file-download-outline" title="Get your file">
        <SegmentedControl
          label="The app you used"
          options={APP_OPTIONS}
          value={selectedApp}
          color={tabColors.calendar}
          onChange={setSelectedApp}
        />
        {STEPS_BY_APP[selectedApp].map((text, stepIndex) => (
          <NumberedStep key={text} number={stepIndex + 1} text={text} color={tabColors.calendar} />
        ))}
      </SectionCard>

      <Banner
        icon="shield-lock-outline"
        color={categoryColors.body}
        title="You’ll see a preview first"
        message="The file is read on this phone. Nothing is added until you say so, and nothing you logged is replaced."
      />
    </>
  );
}
