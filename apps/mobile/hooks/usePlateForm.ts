import { zodResolver } from '@hookform/resolvers/zod';
import { formatRegistration, registrationSchema } from '@platetale/shared';
import { router } from 'expo-router';
import { createContext } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getReportPath } from '../lib/routes';
import { useRequiredContext } from './useApp';

const plateFormSchema = z.object({ registration: registrationSchema });

export type PlateForm = UseFormReturn<z.input<typeof plateFormSchema>>;

export function usePlateForm(): PlateForm {
  return useForm({ resolver: zodResolver(plateFormSchema), defaultValues: { registration: '' } });
}

export function setPlateText(form: PlateForm, registration: string): void {
  form.reset({ registration: formatRegistration(registration) });
}

/** The Search tab's form lives above the navigator, so that the scanner can fill it. */
export const SearchFormContext = createContext<PlateForm | undefined>(undefined);

export function useSearchForm(): PlateForm {
  return useRequiredContext(SearchFormContext);
}

/** Returns a function that fills the Search input and replaces the current screen with that search's report. */
export function useReplaceWithSearch(): (registration: string) => void {
  const searchForm = useSearchForm();
  return (registration) => {
    setPlateText(searchForm, registration);
    router.replace(getReportPath(registration, 'search'));
  };
}
