<!doctype html>
<meta charset="utf-8" />
<title>Dewpost in the background</title>
<script>
  // AppState follows this, and a hidden frame shares its page's visibility.
  Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
</script>
<script type="module" src="./headless.js"></script>
