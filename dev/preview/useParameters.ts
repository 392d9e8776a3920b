import { useState } from 'react';
import { parseParameters, type AddressParameters } from '../browser/parameters';

export type SetParameter = <Name extends keyof AddressParameters>(
  name: Name,
  value: AddressParameters[Name],
) => void;

/** Keeps display settings in the address, so that they survive a reload. */
export function useParameters(): [AddressParameters, SetParameter] {
  const [parameters, setParameters] = useState(() =>
    parseParameters(window.location.search),
  );
  const setParameter: SetParameter = (name, value) => {
    const url = new URL(window.location.href);
    url.searchParams.set(name, String(value));
    window.history.replaceState(null, '', url);
    setParameters(parseParameters(url.search));
  };
  return [parameters, setParameter];
}
