import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAdapters } from '../../../services/ServicesProvider';
import type { Tone } from '../../../theme/colors';
import { formatLeadTime, listLeadTimeChoices } from '../model/leadTimes';

interface LeadTimeBannerProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  leadMin: number;
  onChange: (leadMin: number) => void;
}

/** A message whose action shows the lead time and opens the platform's picker for it. */
export function LeadTimeBanner({ icon, tone, message, leadMin, onChange }: LeadTimeBannerProps) {
  const format = useFormatter();
  const { OptionPicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <Banner
        icon={icon}
        tone={tone}
        message={message}
        action={{ label: formatLeadTime(format, leadMin), onPress: () => setIsPickerOpen(true) }}
      />
      <OptionPicker
        isOpen={isPickerOpen}
        title={format.t('reminders.lead.title')}
        choices={listLeadTimeChoices(format, leadMin)}
        value={String(leadMin)}
        onChange={(value) => onChange(Number(value))}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
