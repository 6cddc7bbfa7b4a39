<!doctype html>
<meta charset="utf-8" />
<link rel="icon" href="data:," />
<title>Map contract</title>
<script type="module" src="./main.tsx"></script>
