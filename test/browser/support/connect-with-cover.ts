/** Connects, accepts Home's offer of Set all cover with `preset`, and returns to Home. */
export async function connectWithCover(preview, fixture, preset = '10%') {
  const { page, connect, press, waitForText } = preview;
  await connect({ fixture });
  await press('Set all cover');
  await page.getByRole('radio', { name: preset, exact: true }).click();
  await press(/^Set cover on/);
  await waitForText('Balance at IG');
  await page.getByText('Undo').waitFor({ state: 'hidden' });
}
