/* react-native-web ignores `thumbColor` while a Switch is on; phones apply it. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
