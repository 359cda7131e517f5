/** Runs `work(hold)`, and then frees each native image that it has passed through `hold`. */
export async function withBitmaps(work) {
  const held = [];
  try {
    return await work((native) => {
      held.unshift(native);
      return native;
    });
  } finally {
    for (const native of held) native.release();
  }
}
