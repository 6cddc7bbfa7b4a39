<!doctype html>
<meta charset="utf-8" />
<meta
  http-equiv="Content-Security-Policy"
  content="default-src 'none'; script-src 'self'; worker-src 'self'; img-src data:"
/>
<link rel="icon" href="data:," />
<title>Engine</title>
<script type="module" src="./main.ts"></script>
