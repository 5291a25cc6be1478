<!doctype html>
<meta charset="utf-8" />
<title>Dewpost in the background</title>
<script type="module" src="./headless.js"></script>
