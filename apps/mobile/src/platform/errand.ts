let errands = 0;

/** Whether the user is in the camera, a prompt or a share sheet that the app sent them to. */
export const isOnErrand = () => errands > 0;

/** Android counts those as leaving the app, and the app should not lock behind them. */
export async function asErrand<T>(errand: () => Promise<T>): Promise<T> {
  errands += 1;
  try {
    return await errand();
  } finally {
    errands -= 1;
  }
}
