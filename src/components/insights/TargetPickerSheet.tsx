import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useTargetLabels } from '@/hooks/use-insights';
import type { TargetLabel, TrendTarget } from '@/lib/insights/trend-target';
import { foldText } from '@/lib/text/fold-text';

const METRICS = ['activity', 'place', 'tag'] as const;
const MAXIMUM_ROW_COUNT = 40;

interface TargetPickerProps {
  selected: TrendTarget | null | undefined;
  onSelect: (target: TrendTarget) => void;
}

interface TargetPickerSheetProps extends TargetPickerProps {
  isOpen: boolean;
  /** Also called after a selection. */
  onClose: () => void;
}

export function TargetPickerSheet(props: TargetPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isTall isOpen={props.isOpen} title={t('insights.picker.title')} onClose={props.onClose}>
      <TargetPicker
        selected={props.selected}
        onSelect={target => {
          props.onSelect(target);
          props.onClose();
        }}
      />
    </Sheet>
  );
}

function TargetPicker(props: TargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const [metric, setMetric] = useState(props.selected?.metric ?? 'activity');
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SegmentedControl
        options={METRICS.map(value => ({ value, label: t(`insights.picker.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <TextField
        isLabelHidden
        icon={Search}
        label={t('insights.picker.search')}
        placeholder={t('insights.picker.search')}
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryState query={useTargetLabels(metric)} skeletonHeights={[260]}>
        {labels => <TargetList labels={labels} searchText={searchText} {...props} />}
      </QueryState>
    </>
  );
}

function TargetList({
  labels,
  searchText,
  selected,
  onSelect,
}: TargetPickerProps & { labels: TargetLabel[]; searchText: string }): ReactElement {
  const { t } = useTranslation();
  const searchKey = foldText(searchText.trim());
  const matches = labels.filter(
    ({ name }) => searchKey === '' || foldText(name ?? '').includes(searchKey),
  );
  if (matches.length === 0) {
    return (
      <Text tone="muted" className="px-6 py-8 text-center">
        {t(labels.length === 0 ? 'insights.picker.noPlaces' : 'insights.picker.noMatches')}
      </Text>
    );
  }
  return (
    <ListGroup footer={matches.length > MAXIMUM_ROW_COUNT ? t('insights.picker.more') : undefined}>
      {matches.slice(0, MAXIMUM_ROW_COUNT).map(({ metric, id, name, symbol, color }) => (
        <ListRow
          key={id}
          title={name ?? t('common.unnamedPlace')}
          leading={<Avatar symbol={symbol} color={color} size={34} />}
          isSelected={id === selected?.id}
          onPress={() => onSelect({ metric, id })}
        />
      ))}
    </ListGroup>
  );
}
