/** The phone's lists need these ScrollView props. LegendList's web build passes them on to a div, and React reports that. */
const NATIVE_LIST_PROPS: unknown[] = ['keyboardShouldPersistTaps', 'keyboardDismissMode'];

/** In react-native-web, a switch that is on ignores thumbColor, and a multiline input does not follow its text. */
const STYLE_RULES = `
  div:has(+ input[role='switch']) { background-color: white !important }
  textarea { field-sizing: content }
`;

/** Evens out differences between the libraries' web builds and their behaviour on a phone. */
export function applyBrowserCorrections(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!NATIVE_LIST_PROPS.includes(values[1])) logError(...values);
  };
  document.head.append(Object.assign(document.createElement('style'), { textContent: STYLE_RULES }));
}
