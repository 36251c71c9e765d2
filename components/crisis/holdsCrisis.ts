interface Screens {
  routes: readonly { name: string; state?: Screens }[];
}

/** Whether a page of Crisis is open, in front or beneath something that was opened from it. */
export const holdsCrisis = (screens: Screens | undefined): boolean =>
  !!screens?.routes.some(({ name, state }) => name.startsWith('crisis') || holdsCrisis(state));
