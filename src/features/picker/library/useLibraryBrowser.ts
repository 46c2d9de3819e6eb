import { useEffect, useState } from 'react';
import { useSystems } from '@/hooks/useSystems';
import { createLibraryBrowser, type LibraryBrowser } from '@/systems/libraryBrowser';

/** Loads the library on mount and again whenever its access or contents change. */
export function useLibraryBrowser(): LibraryBrowser {
  const { photoLibrary } = useSystems().services;
  const [browser] = useState(() => createLibraryBrowser(photoLibrary));
  useEffect(() => {
    void browser.reloadLibrary();
    return photoLibrary.addChangeListener(browser.reloadLibrary);
  }, [browser, photoLibrary]);
  return browser;
}
