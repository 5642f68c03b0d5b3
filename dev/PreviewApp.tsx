import {useEffect, useState} from 'react';
import {App} from '../App';
import type {Services} from '../src/services/services';

/** The app, following a change of the browser's language without a reload. */
export function PreviewApp({initialServices}: {initialServices: Services}) {
  const [services, setServices] = useState(initialServices);

  useEffect(() => {
    function updateLanguageTags() {
      const deviceInfo = {
        ...initialServices.deviceInfo,
        languageTags: [...navigator.languages],
      };
      setServices({...initialServices, deviceInfo});
    }
    window.addEventListener('languagechange', updateLanguageTags);
    return () =>
      window.removeEventListener('languagechange', updateLanguageTags);
  }, [initialServices]);

  return <App services={services} />;
}
