import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Goes back one render after `closeEditor`, so that the editor can deactivate its DiscardGuard first. */
export function useEditorExit() {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);
  return {isClosing, closeEditor: () => setIsClosing(true)};
}
