import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { IconName } from './Icon';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  message: string;
  icon?: IconName;
  children?: ReactNode;
}

/** A notice that the screen reader announces when it appears. */
export function ErrorNotice({
  message,
  icon = 'alert-circle-outline',
  children,
}: ErrorNoticeProps) {
  useAnnouncement(message);
  return (
    <Notice icon={icon} message={message}>
      {children}
    </Notice>
  );
}
