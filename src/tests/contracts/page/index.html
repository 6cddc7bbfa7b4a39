<!doctype html>
<meta charset="utf-8" />
<link rel="icon" href="data:," />
<title>Contracts</title>
<script type="module" src="./main.ts"></script>
