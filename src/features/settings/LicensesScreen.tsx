import type { ReactNode } from 'react';
import { FormScreen } from '@/components/FormScreen';
import { LicenseRow } from '@/features/settings/LicenseRow';
import licenses from '@/features/settings/licenses.json';
import { SettingsGroup } from '@/features/settings/SettingsGroup';

/** `npm run licenses` generates licenses.json. */
export function LicensesScreen(): ReactNode {
  return (
    <FormScreen title="Licenses" subtitle="Open-source software, fonts and art in Frieze.">
      {licenses.groups.map(({ title, entries }) => (
        <SettingsGroup key={title} title={title}>
          {entries.map(({ name, license, textIndex }) => (
            <LicenseRow key={name} name={name} license={license} text={licenses.texts[textIndex]} />
          ))}
        </SettingsGroup>
      ))}
    </FormScreen>
  );
}
