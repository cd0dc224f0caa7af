import type {Row} from '../../model/entities';

interface SharingSectionProps {
  project: Row<'project'>;
}

export function SharingSection(_props: SharingSectionProps) {
  return null;
}
