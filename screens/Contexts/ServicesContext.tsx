import {useMemo, type ReactNode} from 'react';
import {createSearch} from '../../rules/search/search';
import {loadCatalogue} from '../../services/catalogue';
import type {Services} from '../../services/types';
import {requiredContext} from './requiredContext';

function withCatalogue(services: Services) {
  const catalogue = loadCatalogue();
  return {...services, catalogue, search: createSearch(catalogue)};
}

const [ServicesContext, useServices] =
  requiredContext<ReturnType<typeof withCatalogue>>('Services');

export {useServices};

export const useCatalogue = () => useServices().catalogue;

/** For a route's activity. Only ids taken from the catalogue are ever put in a route. */
export function useActivity(id: string) {
  const activity = useCatalogue().activityById.get(id);
  if (!activity) {
    throw new Error(`The catalogue has no activity ${id}`);
  }
  return activity;
}

export function useMaterialLabel() {
  const {materialById} = useCatalogue();
  return (id: string) => materialById.get(id)?.label ?? id;
}

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const value = useMemo(() => withCatalogue(services), [services]);
  return <ServicesContext value={value}>{children}</ServicesContext>;
}
