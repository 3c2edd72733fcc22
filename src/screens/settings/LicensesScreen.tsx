import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { LIBRARIES } from '@/lib/about/about.generated';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openLibrary, setOpenLibrary] = useState<(typeof LIBRARIES)[number] | null>(null);
  return (
    <Screen title={t('settings.about.licensesTitle')}>
      <ListGroup>
        {LIBRARIES.map(library => (
          <ListRow
            key={library.name}
            title={library.name}
            subtitle={library.license}
            onPress={() => setOpenLibrary(library)}
          />
        ))}
      </ListGroup>
      <Sheet
        isOpen={openLibrary !== null}
        onClose={() => setOpenLibrary(null)}
        title={openLibrary?.name}
      >
        <Text variant="secondary" tone="muted" className="px-1">
          {openLibrary?.text ??
            t('settings.about.noLicenseText', { license: openLibrary?.license })}
        </Text>
      </Sheet>
    </Screen>
  );
}
