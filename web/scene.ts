import '/viewer/scene/main'
