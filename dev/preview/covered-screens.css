/*
 * A screen below the top one keeps its layout, as it does on a phone. With the navigator's
 * `display: none`, FlashList measures each row as 0 points high and mounts the whole list.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
