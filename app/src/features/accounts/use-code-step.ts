import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';

export interface CodeStepParams {
  sentTo?: string;
}

/** Who was sent a code, if anyone yet. It has the shape of `useState`, which a sheet uses for it. */
export type CodeStep = [sentTo: string | undefined, setSentTo: (to: string | undefined) => void];

/**
 * Gives the wait for a code an address of its own, so that Back returns to the recipient, and the
 * step survives the reload that a phone's browser may make while the user reads the message.
 */
export function useCodeStep(isRecipient: (text: string) => boolean): CodeStep {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const { sentTo }: CodeStepParams = params ?? {};
  const isAboveFirstStep = useNavigationState(({ routes }) => routes.at(-2)?.name === name);

  function setSentTo(recipient: string | undefined) {
    const back = isAboveFirstStep ? StackActions.pop() : StackActions.replace(name);
    navigation.dispatch(recipient ? StackActions.push(name, { sentTo: recipient }) : back);
  }

  // Anyone can write a link, and the screen would repeat its words.
  return [sentTo && isRecipient(sentTo) ? sentTo : undefined, setSentTo];
}
