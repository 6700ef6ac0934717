<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Playsprig</title>
    <link rel="icon" href="data:," />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../assets/fonts/Baloo2-Bold.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../assets/fonts/Quicksand-Medium.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../assets/fonts/Quicksand-Bold.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
