import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ImportHeading } from '@/components/history-import/ImportHeading';
import { Avatar } from '@/components/ui/Avatar';

interface ScreenIntroProps {
  icon: LucideIcon;
  color: string;
  title: string;
  message: string;
}

/** An emblem, a heading and a sentence above the content of a screen. */
export function ScreenIntro({ icon, color, ...text }: ScreenIntroProps): ReactElement {
  return <ImportHeading artwork={<Avatar icon={icon} color={color} size={80} />} {...text} />;
}
