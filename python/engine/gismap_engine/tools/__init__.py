"""The tools. Each takes its checked parameters and gives the file that it wrote."""
