/** The phone's lists need these ScrollView props. LegendList's web build passes them on to a div, and React reports that. */
const NATIVE_LIST_PROPS: unknown[] = ['keyboardShouldPersistTaps', 'keyboardDismissMode'];

const STYLE_RULES = `
  /* A switch that is on ignores thumbColor. */
  div:has(+ input[role='switch']) { background-color: white !important }

  /* A multiline input does not grow with its text. */
  textarea { field-sizing: content }

  /* A covered screen loses its layout. Its list then measures rows of height 0 and mounts all of them. */
  div[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden }
`;

/** Evens out differences between the libraries' web builds and their behaviour on a phone. */
export function applyBrowserCorrections(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!NATIVE_LIST_PROPS.includes(values[1])) logError(...values);
  };
  document.head.append(Object.assign(document.createElement('style'), { textContent: STYLE_RULES }));
}
