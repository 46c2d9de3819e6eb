import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextField } from '@/components/TextField';

export function BackgroundSearch(): ReactNode {
  return <TextField isInSheet icon={Search} label="Search backgrounds" />;
}
