/** public/index.html shows the frog until it is taken away. */
export async function holdSplash(): Promise<void> {}

export async function hideSplash(): Promise<void> {
  document.getElementById('splash')?.remove();
}
