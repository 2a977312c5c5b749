import { useState, type ReactNode } from 'react';
import { create } from 'zustand';
import { Button, Dialog, Field, MenuRow, Picture, PillButton } from '@/ui';
import { SAMPLE_PARENT, SAMPLE_TEACHER, testIdToken } from './testLogins';

const usePrompt = create<{ resolve?: (idToken: string | null) => void }>(() => ({}));

export function chooseTestAccount(): Promise<string | null> {
  return new Promise((resolve) => usePrompt.setState({ resolve }));
}

/** Stands in for Google's page when the app runs against the emulators. */
export function AccountChooser(): ReactNode {
  const { resolve } = usePrompt();
  const [name, setName] = useState('');
  if (!resolve) return null;

  const answer = (idToken: string | null): void => {
    usePrompt.setState({}, true);
    resolve(idToken);
  };
  return (
    <Dialog title="Test sign-in" onClose={() => answer(null)}>
      <MenuRow
        lead={<Picture name="school" size={32} />}
        label={SAMPLE_TEACHER}
        onPress={() => answer(testIdToken(SAMPLE_TEACHER))}
      />
      <MenuRow
        lead={<Picture name="house" size={32} />}
        label={SAMPLE_PARENT}
        onPress={() => answer(testIdToken(SAMPLE_PARENT))}
      />
      <Field label="Or any other name" value={name} onChangeText={setName} />
      <Button label="Sign in" onPress={() => answer(testIdToken(name))} />
      <PillButton label="Have the sign-in refused" onPress={() => answer('not a token')} />
    </Dialog>
  );
}
