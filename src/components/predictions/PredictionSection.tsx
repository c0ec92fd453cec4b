import type { ReactElement } from 'react';
import { SectionHeader } from '../ui';

interface PredictionSectionProps {
  title: string;
  detail?: string;
  children: ReactElement[];
}

/** A titled group of cards. It renders nothing without any. */
export function PredictionSection({ title, detail, children }: PredictionSectionProps) {
  return children.length === 0 ? null : (
    <>
      <SectionHeader title={title} detail={detail} />
      {children}
    </>
  );
}
