<!doctype html>
<title>Fault test</title>
<link rel="icon" href="data:," />
<script type="module" src="./main.ts"></script>
